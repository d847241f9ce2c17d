import { sendMessage } from '@oddjobs/core/api/chat';
import { useStore } from 'zustand';
import { useDevice } from '../../device/device';
import { emptyDraft, type Draft } from './drafts';
import { useUnsent } from './unsent-provider';

function check({ text: typed, photoUri }: Draft) {
  const { data: text = null, error } = sendMessage.body.shape.text.safeParse(typed);
  return { problem: error?.issues[0], content: !error && (text ?? photoUri) ? { text, photoUri } : null };
}

/** What is typed or attached in a thread, which is kept until it is sent. */
export function useDraft(matchId: string) {
  const { photos, now } = useDevice();
  const { drafts, outbox } = useUnsent();
  const { change } = drafts.getState();
  const draft = useStore(drafts, ({ byThread }) => byThread[matchId] ?? emptyDraft);
  // Two taps can both land before the next render.
  const latest = () => drafts.getState().byThread[matchId] ?? emptyDraft;
  const { problem, content } = check(draft);

  async function setPhoto(uri: string | null) {
    const photoUri = uri && (await photos.keep(uri));
    const replaced = latest().photoUri;
    change(matchId, { photoUri });
    if (replaced) photos.discard(replaced);
  }

  function send() {
    const ready = check(latest()).content;
    if (!ready) return;
    void outbox.send({ ...ready, id: crypto.randomUUID(), matchId, sentAt: now().toISOString() });
    change(matchId, emptyDraft);
  }

  const setText = (text: string) => change(matchId, { text });

  return { ...draft, problem, sendable: content !== null, setText, setPhoto, send };
}

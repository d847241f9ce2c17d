import type { Person } from '@oddjobs/core/api/accounts';
import type { ReportSubject } from '@oddjobs/core/api/safety';
import { firstName } from '@oddjobs/core/names';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useSession } from '../../session/session';
import { ActionMenu } from '../../ui/action-menu';
import { IconButton } from '../../ui/icon-button';
import { BlockDialog } from './block-dialog';

interface SafetyMenuProps {
  person: Person;
  /** A request that this person posted, which can then be reported too. */
  requestId?: string;
  /** The screen's own, which come first. */
  actions?: ComponentProps<typeof ActionMenu>['actions'];
  onBlocked?: () => void;
}

/** A header's "More options" button, whose menu ends with Report and Block. */
export function SafetyMenu({ person, requestId, actions = [], onBlocked }: SafetyMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const userId = useSession((session) => session.userId);
  const [menuOpen, setMenuOpen] = useState(false);
  const [blocking, setBlocking] = useState(false);

  const name = firstName(person.name);
  const reporting = (label: string, subject: ReportSubject) => ({
    icon: Flag,
    label,
    onPress: () => navigation.navigate('Report', { subject, person }),
  });
  const safetyActions = [
    requestId !== undefined && reporting(t('safety.report.request'), { kind: 'request', id: requestId }),
    reporting(t('safety.report.person', { name }), { kind: 'person', id: person.id }),
    { icon: Ban, label: t('safety.block.action', { name }), danger: true, onPress: () => setBlocking(true) },
  ];
  const isSomeoneElse = person.id !== userId && person.name !== '';
  const offered = isSomeoneElse ? [...actions, ...safetyActions] : actions;
  if (!offered.some(Boolean)) return null;

  return (
    <>
      <IconButton icon={EllipsisVertical} label={t('common.more')} onPress={() => setMenuOpen(true)} />
      <ActionMenu
        visible={menuOpen}
        title={person.name || t('common.formerNeighbour')}
        onClose={() => setMenuOpen(false)}
        actions={offered}
      />
      {blocking && <BlockDialog person={person} onClose={() => setBlocking(false)} onBlocked={onBlocked} />}
    </>
  );
}

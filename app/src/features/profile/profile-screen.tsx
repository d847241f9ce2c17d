import type { User } from '@oddjobs/core/api/accounts';
import { useTranslation } from 'react-i18next';
import { usePhotoSource } from '../../api/use-photo-source';
import { Avatar } from '../../ui/avatar';
import { Header } from '../../ui/header';
import { Row, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useMe } from '../accounts/data';
import { HelperInvitation } from '../home/helper-prompts';
import { HelpingSection, RoleSection } from './helping-section';
import { LeavingRows } from './leaving-rows';
import { AboutSection, AccountSection, LanguageSection } from './settings-sections';

function Identity({ me }: { me: User }) {
  const face = usePhotoSource(me.photoUrl, 'thumbnail');
  return (
    <>
      <Row gap="lg">
        <Avatar size="lg" name={me.name} source={face} />
        <Stack grow>
          <Text variant="title" heading={2}>
            {me.name}
          </Text>
          <Text variant="small" tone="inkSoft">
            {me.email}
          </Text>
        </Stack>
      </Row>
      {me.isHelper ? (
        <>
          <RoleSection />
          <HelpingSection helperId={me.id} />
        </>
      ) : (
        <Panel padding="md" style={{ paddingVertical: space.xs }}>
          <HelperInvitation />
        </Panel>
      )}
    </>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Screen header={<Header title={t('shell.tabs.Profile')} />} onRefresh={me.refresh}>
      <Loaded query={me} skeleton={<Skeleton rows={2} />}>
        {(user) => <Identity me={user} />}
      </Loaded>
      <AccountSection />
      <LanguageSection />
      <AboutSection />
      <LeavingRows />
    </Screen>
  );
}

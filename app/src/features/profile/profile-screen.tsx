import type { User } from '@oddjobs/core/api/accounts';
import { useTranslation } from 'react-i18next';
import { PlainHeader } from '../../ui/header';
import { Row, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useMe } from '../accounts/data';
import { HelperInvitation } from '../home/helper-prompts';
import { Face } from '../photos/face';
import { HelpingSection, RoleSection } from './helping-section';
import { LeavingRows } from './leaving-rows';
import { AboutSection, AccountSection, LanguageSection } from './settings-sections';

function Identity({ me }: { me: User }) {
  return (
    <>
      <Row gap="lg">
        <Face size="lg" person={me} />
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
    <Screen header={<PlainHeader title={t('shell.tabs.Profile')} />} onRefresh={me.refresh}>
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

import { Image } from 'expo-image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Money } from '../../ui/money';
import { CategoryStamp } from '../../ui/stamp';
import { Tag } from '../../ui/tag';
import { radius } from '../../ui/theme';
import { useThumbnail } from '../photos/use-thumbnail';
import { requestIdOf, type JobEntry } from './job-entry';

/** The category's stamp, until the job's photo has loaded over it. */
function JobPicture({ job: { categoryId, photoUrl } }: { job: JobEntry }) {
  const source = useThumbnail(photoUrl);
  const [failed, setFailed] = useState(false);
  return (
    <View aria-hidden style={styles.thumbnail}>
      <CategoryStamp category={categoryId} size={52} />
      {source && !failed && (
        <Image
          source={source}
          accessibilityLabel=""
          onError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

interface JobRowProps {
  job: JobEntry;
  /** Joined into one line. Those that are missing are left out. */
  facts: (string | false | null | undefined)[];
  paise?: number;
  tags: ReactNode;
  unreadMessages?: number;
  children?: ReactNode;
}

/** A job in a list, which opens it. */
export function JobRow({ job, facts, paise, tags, unreadMessages = 0, children }: JobRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={job.title || t('common.removedRequest')}
      subtitle={facts.filter(Boolean).join('\u00a0· ')}
      leading={<JobPicture job={job} />}
      trailing={paise !== undefined && <Money paise={paise} />}
      chevron={false}
      onPress={() =>
        navigation.navigate('Job', {
          requestId: requestIdOf(job),
          matchId: 'requestId' in job ? job.id : null,
        })
      }
    >
      {children}
      <Row wrap gap="xs">
        {tags}
        {unreadMessages > 0 && (
          <Tag tone="info" icon={MessageCircle} label={t('matching.unread', { count: unreadMessages })} />
        )}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignSelf: 'flex-start', marginTop: 2, borderRadius: radius.control, overflow: 'hidden' },
});

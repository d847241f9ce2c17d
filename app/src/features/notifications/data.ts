import { listNotifications } from '@oddjobs/core/api/notifications';
import { usePagedRead } from '../../api/use-read';

export const useNotifications = () => usePagedRead(listNotifications, { query: {} });

import { listHelperReviews } from '@oddjobs/core/api/reviews';
import { usePagedRead } from '../../api/use-read';

export const useHelperReviews = (helperId: string) =>
  usePagedRead(listHelperReviews, { params: { helperId }, query: {} });

import { getOperatorContact } from '@oddjobs/core/api/legal';
import { useRead } from '../../api/use-read';

export const useOperatorContact = () => useRead(getOperatorContact);

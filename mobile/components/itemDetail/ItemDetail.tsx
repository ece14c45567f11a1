import { useEditedRecord } from '@/hooks/editing/useEditedRecord';
import GoneDetail from '../lists/GoneDetail';
import ItemForm from './ItemForm';

interface ItemDetailProps {
  id: string;
}

/** The detail of an item of any kind. */
export default function ItemDetail({ id }: ItemDetailProps) {
  const { record, elsewhere } = useEditedRecord('item', id);
  if (!record) return <GoneDetail entity="item" id={id} />;
  return <ItemForm item={record} elsewhere={elsewhere} />;
}

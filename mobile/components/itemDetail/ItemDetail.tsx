import { useRecord } from '@/hooks/records/useRecords';
import GoneDetail from '../lists/GoneDetail';
import ItemForm from './ItemForm';

interface ItemDetailProps {
  id: string;
}

/** The detail of an item of any kind. */
export default function ItemDetail({ id }: ItemDetailProps) {
  const item = useRecord('item', id);
  return item ? <ItemForm item={item} /> : <GoneDetail entity="item" id={id} />;
}

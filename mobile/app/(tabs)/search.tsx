import SearchScreen from '@/components/lists/SearchScreen';

export default function SearchRoute() {
  return <SearchScreen />;
}

export { default } from '@/components/lists/SearchScreen';

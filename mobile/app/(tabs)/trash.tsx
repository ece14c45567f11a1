export { default } from '@/components/lists/TrashScreen';

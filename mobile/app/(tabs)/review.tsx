export { default } from '@/components/review/ReviewScreen';

export { default } from '@/components/actions/NextActions';

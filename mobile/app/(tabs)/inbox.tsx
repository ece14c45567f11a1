export { default } from '@/components/inbox/InboxScreen';

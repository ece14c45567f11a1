export { default } from '@/components/auth/BackendChoice';

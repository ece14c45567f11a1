export { default } from '@/components/appointments/AppointmentsScreen';

import AppointmentsScreen from '@/components/appointments/AppointmentsScreen';

export default function AppointmentsRoute() {
  return <AppointmentsScreen />;
}

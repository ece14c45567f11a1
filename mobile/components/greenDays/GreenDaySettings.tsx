import Section from '../Section';
import GoalFields from './GoalFields';
import ZoneField from './ZoneField';

/** The Green Days part of Settings. */
export default function GreenDaySettings() {
  return (
    <Section title="Green Days" icon="leaf">
      <GoalFields />
      <ZoneField />
    </Section>
  );
}

import { Text } from '@/components/ui';
import type { Attended } from '@/features/records/attended';

export function AttendedList({ meetings }: { meetings: Attended[] }) {
  return meetings.map(({ id, title }) => <Text key={id}>{title}</Text>);
}

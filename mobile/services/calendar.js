// The current API needs calendar access even to open the system's form. This one doesn't.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_WITH_PERMISSIONLESS_FORM = 17;

/** Opens the system's new-event form, filled in from a result of buildCalendarEvent. */
export async function openCalendarForm({ start, end, summary, description, location }) {
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_WITH_PERMISSIONLESS_FORM)
    await requestCalendarPermissionsAsync();
  await createEventInCalendarAsync({
    startDate: start,
    endDate: end,
    title: summary,
    notes: description,
    location,
  });
}

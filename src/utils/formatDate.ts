const DAY_MONTH_FORMAT = new Intl.DateTimeFormat(undefined, {day: 'numeric', month: 'short'});
const SHORT_FORMAT = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const LONG_FORMAT = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});

/** Returns "Today", "Yesterday" or a short date, which has a year only if it differs from that of `now`. */
export function formatRelativeDate(isoDate: string, now: Date = new Date()): string {
  const date = new Date(isoDate);
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) {
    return 'Today';
  }
  if (date.toDateString() === yesterday.toDateString()) {
    return 'Yesterday';
  }
  return (date.getFullYear() === now.getFullYear() ? DAY_MONTH_FORMAT : SHORT_FORMAT).format(date);
}

export function formatLongDate(isoDate: string): string {
  return LONG_FORMAT.format(new Date(isoDate));
}

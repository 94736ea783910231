import { formatCompactDuration } from '../text/duration'

export function describeGoalRemainder(remainingMinutes: number): string {
  return remainingMinutes > 0
    ? `${formatCompactDuration(remainingMinutes)} to goal`
    : 'Goal reached'
}

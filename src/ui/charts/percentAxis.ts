interface PercentAxis {
  min: number
  max: number
}

/** The narrowest axis with round ends, and a whole-number midpoint, that holds every percentage. */
export function getPercentAxis(percentages: number[]): PercentAxis {
  const lowest = Math.min(...percentages)
  const highest = Math.max(...percentages)
  const step = highest - lowest > 10 ? 10 : 2
  const max = Math.max(step, Math.ceil(highest / step) * step)
  const min = Math.min(max - step, Math.floor(lowest / step) * step)
  return { min, max }
}

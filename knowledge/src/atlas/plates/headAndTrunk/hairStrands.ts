/** Traces a cubic Bézier curve in both directions, so that the filled `hair` role only strokes it. */
export function traceHairStrand(controlPoints: string): string {
  const [start, startHandle, endHandle, end] = controlPoints.split(' ');
  return `M${start}C${startHandle} ${endHandle} ${end}C${endHandle} ${startHandle} ${start}`;
}

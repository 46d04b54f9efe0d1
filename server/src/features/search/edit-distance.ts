/** Counts the insertions, deletions, substitutions and adjacent transpositions between two words. */
export function getEditDistance(source: string, target: string): number {
  const width = target.length + 1;
  const distances: number[] = [];
  const getDistance = (row: number, column: number): number =>
    distances[row * width + column] ?? Infinity;

  for (let row = 0; row <= source.length; row++) {
    for (let column = 0; column <= target.length; column++) {
      if (row === 0 || column === 0) {
        distances.push(row + column);
        continue;
      }
      const isSame = source[row - 1] === target[column - 1];
      const isTransposed =
        source[row - 1] === target[column - 2] && source[row - 2] === target[column - 1];
      distances.push(
        Math.min(
          getDistance(row - 1, column) + 1,
          getDistance(row, column - 1) + 1,
          getDistance(row - 1, column - 1) + (isSame ? 0 : 1),
          isTransposed ? getDistance(row - 2, column - 2) + 1 : Infinity,
        ),
      );
    }
  }
  return getDistance(source.length, target.length);
}

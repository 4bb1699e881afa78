/** The rows to mount, and the heights that stand in for the others. */
export interface RowWindow {
  startIndex: number
  /** Exclusive. */
  endIndex: number
  heightAbove: number
  heightBelow: number
}

/** Rows mounted on each side of the center. They cover half of a tall phone at the smallest size. */
export const WINDOW_RADIUS = 12
const ESTIMATED_ROW_HEIGHT = 80

/** Computes row positions from measured heights, with an estimate for rows never mounted. */
export class RowGeometry {
  private readonly heights: number[]

  constructor(rowCount: number) {
    this.heights = Array.from({ length: rowCount }, () => ESTIMATED_ROW_HEIGHT)
  }

  setHeight(rowIndex: number, height: number): void {
    this.heights[rowIndex] = height
  }

  getTopY(rowIndex: number): number {
    return this.sumHeights(0, rowIndex)
  }

  getCenterY(rowIndex: number): number {
    return this.getTopY(rowIndex) + (this.heights[rowIndex] ?? 0) / 2
  }

  findRowIndex(y: number): number {
    let bottomY = 0
    for (const [rowIndex, height] of this.heights.entries()) {
      bottomY += height
      if (bottomY > y) return rowIndex
    }
    return this.heights.length - 1
  }

  getWindow(centerIndex: number, rowCountBelow: number): RowWindow {
    const startIndex = Math.max(0, centerIndex - WINDOW_RADIUS)
    const endIndex = Math.min(this.heights.length, centerIndex + rowCountBelow + 1)
    return {
      startIndex,
      endIndex,
      heightAbove: this.sumHeights(0, startIndex),
      heightBelow: this.sumHeights(endIndex),
    }
  }

  private sumHeights(startIndex: number, endIndex?: number): number {
    return this.heights.slice(startIndex, endIndex).reduce((total, height) => total + height, 0)
  }
}

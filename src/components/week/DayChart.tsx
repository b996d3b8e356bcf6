import Svg, { Path } from 'react-native-svg';
import type { WeekBlock } from '../../domain/calendar/weekLayout';
import type { Device } from '../../domain/device';
import { groupByKey } from '../../domain/groupByKey';
import { SECONDS_PER_HOUR } from '../../domain/time';
import { useOutputs } from '../../hooks/useOutputs';

export const DAY_CHART_HEIGHT = 272;

// In viewBox units; the chart stretches to the width of its column.
const CHART_WIDTH = 36;
const COLUMN_GAP = 4;
// The outline rounds the corners of each block.
const STROKE_WIDTH = 2;

interface DayChartProps {
  blocks: WeekBlock[];
  device: Device | undefined;
  startHour: number;
  endHour: number;
}

/** Draws one path per output, so that the number of native views does not grow with the events. */
export function DayChart({ blocks, device, startHour, endHour }: DayChartProps) {
  const { getColor } = useOutputs(device);
  const unitsPerSecond = DAY_CHART_HEIGHT / ((endHour - startHour) * SECONDS_PER_HOUR);

  function formatRectangle({ startSec, endSec, columnIndex, columnCount }: WeekBlock): string {
    const columnWidth = CHART_WIDTH / columnCount;
    const left = columnIndex * columnWidth + COLUMN_GAP / 2;
    const width = Math.max(columnWidth - COLUMN_GAP, 1);
    const top =
      Math.round((startSec - startHour * SECONDS_PER_HOUR) * unitsPerSecond) + STROKE_WIDTH / 2;
    const height = Math.max(Math.floor((endSec - startSec) * unitsPerSecond) - STROKE_WIDTH - 1, 0);
    return `M${left} ${top}h${width}v${height}h${-width}z`;
  }

  return (
    <Svg
      width="100%"
      height={DAY_CHART_HEIGHT}
      viewBox={`0 0 ${CHART_WIDTH} ${DAY_CHART_HEIGHT}`}
      preserveAspectRatio="none"
    >
      {[...groupByKey(blocks, ({ output }) => output)].map(([output, outputBlocks]) => (
        <Path
          key={output}
          d={outputBlocks.map(formatRectangle).join('')}
          fill={getColor(output)}
          stroke={getColor(output)}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

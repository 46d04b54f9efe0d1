import type { ColorName } from '@portal/domain/design-tokens';
import { formatDate } from '@portal/domain/dates';
import { formatInteger } from '@portal/domain/numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStringsHook } from '@/i18n';
import { Card, Row, Stack } from '@/ui/layout';
import { Heading, MutedText } from '@/ui/text';
import { useColors } from '@/ui/theme';

const useStrings = createStringsHook('dailyChart', {
  point: '{{total}} on {{date}}',
  peak: 'Highest: {{point}}',
  none: 'None in these days',
});

interface Point {
  day: string;
  count: number;
}

export function DailyChart({
  title,
  points,
  color,
}: {
  title: string;
  points: Point[];
  color: ColorName;
}): ReactNode {
  const t = useStrings();
  const colors = useColors();
  const maxCount = Math.max(1, ...points.map(({ count }) => count));
  const peak = points.find(({ count }) => count === maxCount);
  const axisPoints = points.filter((_, index) => index === 0 || index === points.length - 1);
  const formatPoint = ({ day, count }: Point): string =>
    t('point', { total: formatInteger(count), date: formatDate(day) });
  return (
    <Card gap={8}>
      <Stack>
        <Heading>{title}</Heading>
        <MutedText>{peak ? t('peak', { point: formatPoint(peak) }) : t('none')}</MutedText>
      </Stack>
      <View style={[styles.plot, { borderColor: colors.border }]}>
        {points.map((point) => (
          <View
            key={point.day}
            accessible
            role="img"
            aria-label={formatPoint(point)}
            style={styles.column}
          >
            <View
              style={[
                styles.bar,
                { height: `${(100 * point.count) / maxCount}%`, backgroundColor: colors[color] },
              ]}
            />
          </View>
        ))}
      </View>
      <Row justify={axisPoints.length === 1 ? 'center' : 'space-between'}>
        {axisPoints.map(({ day }) => (
          <MutedText key={day} size="caption">
            {formatDate(day)}
          </MutedText>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { height: 140, flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1 },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '76%', maxWidth: 48, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});

import { getPoint } from '@portal/domain/geo';
import { formatLocation } from '@portal/domain/states';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import type { Outputs } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { buildDirectionsUrl } from '@/platform/map-directions';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/layout';
import { MutedText, Text } from '@/ui/text';
import { PinPreview } from './pin-preview';

const useStrings = createStringsHook('jobLocation', {
  title: 'Location',
  approximate: 'Approximate location: the pin shows the centre of the area.',
  directions: 'Get directions',
});

export function JobLocationCard({ job }: { job: Outputs['jobs']['get'] }): ReactNode {
  const t = useStrings();
  if (job.workMode === 'remote') return null;
  const pin = getPoint(job);
  const addressLines = [job.address, formatLocation(job)].filter(Boolean);
  // A maps app can find the street, which is a better destination than a locality's centre.
  const destination =
    pin && !job.isPinApproximate
      ? `${pin.lat},${pin.lng}`
      : [...addressLines, 'Nigeria'].join(', ');
  return (
    <Card title={t('title')} gap={8}>
      <Text selectable>{addressLines.join('\n')}</Text>
      {pin && (
        <>
          <PinPreview pin={pin} isApproximate={job.isPinApproximate} />
          {job.isPinApproximate && <MutedText>{t('approximate')}</MutedText>}
          <Row>
            <Button
              label={t('directions')}
              icon={Navigation}
              variant="secondary"
              href={buildDirectionsUrl(destination)}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

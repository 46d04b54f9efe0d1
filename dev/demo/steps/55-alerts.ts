import type { Demo, DemoSeeker } from '../demo';

export default async function seedAlerts(demo: Demo): Promise<void> {
  const { api } = demo.seekers[0] as DemoSeeker;
  demo.setAge(0);
  await api.alerts.save({
    criteria: { disciplines: ['accounting', 'banking'], minSalaryNgn: 400_000 },
    frequency: 'weekly',
  });
  await api.alerts.save({ criteria: { keyword: 'accountant', state: 'LA' }, frequency: 'instant' });
}

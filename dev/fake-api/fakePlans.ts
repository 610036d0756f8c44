import { randomUUID } from 'node:crypto';
import type { Floor } from '@fanstead/domain/schemas/barn';
import { convertPlanImage } from '@fanstead/server/features/floors/planImage';
import type { FakeCompany } from './fakeCompany';

export async function savePlan(company: FakeCompany, floor: Floor, file: Buffer): Promise<Floor> {
  const { jpeg, widthPx, heightPx } = await convertPlanImage(file);
  company.plansByFloorId.set(floor.id, jpeg);
  const planImageUrl = `/floors/${floor.id}/plan?version=${randomUUID()}`;
  return company.floors.save({ ...floor, planImageUrl, widthPx, heightPx });
}

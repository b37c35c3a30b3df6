import { byPosition, stepsOf } from '@skinscan/domain/commands/select';
import { ProductId } from '@skinscan/domain/schemas/product';
import { Period, RoutineStep, StepDetails } from '@skinscan/domain/schemas/records';
import { Uuid } from '@skinscan/domain/schemas/text';
import { type } from 'arktype';
import { randomUUID } from 'node:crypto';
import type { Api, Caller } from '../../http/route.ts';
import { IdParams } from '../records/params.ts';
import { found, type Editor, type RecordsService } from '../records/service.ts';

const STEPS = '/routines/:period/steps';
const params = type({ period: Period });
const StepParams = params.and(IdParams);
const response = RoutineStep.and({ routineId: 'string' });

/** A user always has both routines, so a routine is no record of its own. */
function present({ userId }: Caller, step: RoutineStep | undefined) {
  const existing = found(step, 'Step');
  return { ...existing, routineId: `${userId}_${existing.period}` };
}

async function findStep({ find }: Editor, { period, id }: typeof StepParams.infer) {
  const step = await find('steps', id);
  return found(step?.period === period ? step : null, 'Step');
}

export function routineRoutes(api: Api, records: RecordsService) {
  api.get(
    STEPS,
    { summary: 'A routine’s steps, in order', params, response: response.array() },
    async ({ caller, params: { period } }) =>
      (await records.rows(caller, 'steps'))
        .filter((step) => step.period === period)
        .sort(byPosition)
        .map((step) => present(caller, step)),
  );

  api.post(
    STEPS,
    {
      summary: 'Add a step, saving its product to Owned if need be',
      params,
      body: StepDetails.and({ productId: ProductId }),
      response,
      status: 201,
    },
    ({ caller, params: { period }, body: { productId, ...details } }) =>
      records.change(caller, async ({ product, edit }) => {
        const stepId = randomUUID();
        const { steps } = await edit({
          type: 'step.add',
          stepId,
          period,
          product: await product(productId),
          details,
        });
        return present(caller, steps[stepId]);
      }),
  );

  api.put(
    STEPS,
    {
      summary: 'Reorder the steps',
      params,
      body: type({ stepIds: Uuid.array() }),
      response: response.array(),
    },
    ({ caller, params: { period }, body: { stepIds } }) =>
      records.change(caller, async ({ edit }) =>
        stepsOf(await edit({ type: 'step.reorder', period, stepIds }), period).map((step) =>
          present(caller, step),
        ),
      ),
  );

  api.put(
    `${STEPS}/:id`,
    { summary: 'Replace a step’s label, note and days', params: StepParams, body: StepDetails, response },
    ({ caller, params: path, body: details }) =>
      records.change(caller, async (editor) => {
        const { id: stepId } = await findStep(editor, path);
        return present(caller, (await editor.edit({ type: 'step.edit', stepId, details })).steps[stepId]);
      }),
  );

  api.delete(`${STEPS}/:id`, { summary: 'Delete a step', params: StepParams }, ({ caller, params: path }) =>
    records.change(caller, async (editor) => {
      await editor.edit({ type: 'step.delete', stepId: (await findStep(editor, path)).id });
    }),
  );
}

import { z } from 'zod';

const MAX_LOOP_COUNT = 16;

export const laneSchema = z.enum(['outer', 'inner', 'warmup']);
export type Lane = z.infer<typeof laneSchema>;

const nameSchema = z.string().trim().min(1);
const distanceSchema = z.number().positive();

const loopSchema = z.object({ id: z.string().min(1), name: nameSchema, order: z.int() });
export type Loop = z.infer<typeof loopSchema>;

const sectionSchema = z.object({
  id: z.string().min(1),
  name: nameSchema,
  fromLoopId: z.string(),
  toLoopId: z.string(),
  kind: z.enum(['corner', 'straight']),
  distanceM: z.object({ outer: distanceSchema, inner: distanceSchema, warmup: distanceSchema }),
});
export type Section = z.infer<typeof sectionSchema>;

export interface RinkLayout {
  loops: Loop[];
  sections: Section[];
}

export function sortLoops(layout: RinkLayout): Loop[] {
  return [...layout.loops].sort((first, second) => first.order - second.order);
}

function checkUniqueValues(layout: RinkLayout, context: z.RefinementCtx): void {
  const uniqueFields = [
    { list: 'loops', field: 'id', values: layout.loops.map((loop) => loop.id) },
    { list: 'loops', field: 'order', values: layout.loops.map((loop) => String(loop.order)) },
    { list: 'sections', field: 'id', values: layout.sections.map((section) => section.id) },
    {
      list: 'sections',
      field: 'fromLoopId',
      values: layout.sections.map((section) => section.fromLoopId),
    },
  ];
  for (const { list, field, values } of uniqueFields) {
    values.forEach((value, index) => {
      if (values.indexOf(value) !== index) {
        const message = `Duplicate value "${value}"`;
        context.addIssue({ code: 'custom', path: [list, index, field], message });
      }
    });
  }
}

function checkClosedRing(layout: RinkLayout, context: z.RefinementCtx): void {
  const loopIds = sortLoops(layout).map((loop) => loop.id);
  layout.sections.forEach(({ fromLoopId, toLoopId }, index) => {
    const nextLoopId = loopIds[(loopIds.indexOf(fromLoopId) + 1) % loopIds.length];
    if (!loopIds.includes(fromLoopId)) {
      const message = `Unknown loop "${fromLoopId}"`;
      context.addIssue({ code: 'custom', path: ['sections', index, 'fromLoopId'], message });
    } else if (toLoopId !== nextLoopId) {
      const message = `Expected "${nextLoopId}", the loop after "${fromLoopId}", received "${toLoopId}"`;
      context.addIssue({ code: 'custom', path: ['sections', index, 'toLoopId'], message });
    }
  });
  for (const loopId of loopIds) {
    if (!layout.sections.some((section) => section.fromLoopId === loopId)) {
      const message = `No section starts at loop "${loopId}"`;
      context.addIssue({ code: 'custom', path: ['sections'], message });
    }
  }
}

export const rinkLayoutSchema = z
  .object({
    loops: z.array(loopSchema).min(1).max(MAX_LOOP_COUNT),
    sections: z.array(sectionSchema).min(1).max(MAX_LOOP_COUNT),
  })
  .superRefine(checkUniqueValues)
  .superRefine(checkClosedRing);

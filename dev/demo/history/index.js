// Replays the history of all batches, day by day.
import { set } from 'date-fns';
import { planCancelledDeliverySteps, planDeliverySteps } from './delivery.js';
import { planFactorySteps } from './factory.js';
import { planInstallationSteps } from './installation.js';
import { planVoyageSteps } from './voyage.js';

// Each returns steps of the form `{ dayIndex, hour?, minutesPerCall?, runStep }`. Day 0 is the batch's registration.
const PLANNERS = [
  planFactorySteps,
  planVoyageSteps,
  planCancelledDeliverySteps,
  planDeliverySteps,
  planInstallationSteps,
];

function listPastSteps(demo, batch) {
  return PLANNERS.flatMap((planSteps) => planSteps(demo, batch))
    .filter(({ dayIndex }) => dayIndex < batch.ageDays)
    .map((step) => ({ ...step, day: batch.getDay(step.dayIndex) }));
}

export async function replayHistory(demo, batches) {
  const steps = batches.flatMap((batch) => listPastSteps(demo, batch)).sort((first, second) => first.day - second.day);
  for (const { day, hour = 8, minutesPerCall = 2, runStep } of steps) {
    demo.setTime(set(day, { hours: hour, minutes: demo.getRandomNumber(0, 90), seconds: 0 }), minutesPerCall);
    await runStep();
  }
}

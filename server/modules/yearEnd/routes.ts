import * as api from '@chalkline/domain/yearEnd/yearEnd';
import { commitOnce } from '../../http/repeats';
import { asyncRoute, route } from '../../http/route';
import { copyFeeHeadsToNextYear, copySectionsToNextYear, copyTimetablesToNextYear } from './copying';
import { assertIsNextYear, buildYearEndPreview } from './preview';
import { buildPromotionPlan, setPromotions } from './promotions';
import { rollOverYear } from './rollover';

export const yearEndRoutes = [
  route(api.getYearEnd, buildYearEndPreview),

  route(api.copySections, (ctx, { year }) => {
    assertIsNextYear(ctx, year);
    return copySectionsToNextYear(ctx);
  }),

  route(api.copyFeeHeads, (ctx, { year }) => {
    assertIsNextYear(ctx, year);
    return copyFeeHeadsToNextYear(ctx);
  }),

  asyncRoute(api.copyTimetables, async (ctx, { year }, { request }) => {
    assertIsNextYear(ctx, year);
    const result = await copyTimetablesToNextYear(ctx);
    return commitOnce(ctx, request, () => result);
  }),

  route(api.getPromotions, (ctx, { id }) => buildPromotionPlan(ctx, id)),

  route(api.savePromotions, setPromotions),

  route(api.beginYear, (ctx, { year }) => rollOverYear(ctx, year)),
];

import { isFamily } from '@chalkline/domain/access';
import * as api from '@chalkline/domain/timetable';
import { saveChanges } from '../../db/records';
import { serializePage } from '../../http/paging';
import { ok, route } from '../../http/route';
import { inOwnSections, visibleSection } from '../sections/scope';
import { userInScope } from '../users/records';
import { addSlot, checkedBooking, slotColumns, slotInScope, slotTables } from './slots';

export const timetableRoutes = [
  route(api.listSlots, (ctx, query) => {
    const { user, institution } = ctx;
    const { sectionId } = query;
    if (sectionId) visibleSection(ctx, sectionId);
    if (query.teacherId) userInScope(ctx, query.teacherId);
    const teacherId = query.teacherId ?? (user.role === 'faculty' && !sectionId ? user.id : undefined);
    // A week comes whole unless a limit is asked for.
    return serializePage(
      ctx.db,
      api.listSlots,
      { limit: 200, ...query },
      {
        select: slotColumns,
        from: slotTables,
        where: [
          sectionId ? 't.sectionId = @sectionId' : teacherId !== user.id && inOwnSections(ctx, 't.sectionId'),
          teacherId && 't.teacherId = @teacherId',
          !sectionId && !isFamily(user) && 't.year = @year',
          !sectionId && !teacherId && user.role === 'admin' && 't.institutionId = @scope',
        ],
        orderBy: ['t.day', 't.period', 't.id'],
        params: { teacherId, me: user.id, scope: institution.id, year: institution.currentYear },
      },
    );
  }),

  route(api.createSlot, addSlot),

  route(api.getSlot, (ctx, { id }) => {
    const slot = slotInScope(ctx, id);
    visibleSection(ctx, slot.sectionId);
    return slot;
  }),

  route(api.updateSlot, (ctx, { id, version, ...changes }) => {
    const before = slotInScope(ctx, id);
    saveChanges(ctx.db, 'timetableSlots', before, {
      ...checkedBooking(ctx, id, { ...before, ...changes }),
      version,
    });
    return slotInScope(ctx, id);
  }),

  route(api.deleteSlot, (ctx, { id }) => {
    ctx.db.run('DELETE FROM timetableSlots WHERE id = ?', slotInScope(ctx, id).id);
    return ok;
  }),
];

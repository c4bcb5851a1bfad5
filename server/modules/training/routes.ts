import * as api from '@chalkline/domain/training/modules';
import { whole } from '../../http/paging';
import { ok, route } from '../../http/route';
import { actingStudent } from '../students/scope';
import { changeModule, postModule, removeModule } from './editing';
import { listModuleAssignees, setCompletion } from './progress';
import { getVisibleModule, listVisibleModules } from './records';

export const trainingRoutes = [
  route(api.listModules, listVisibleModules),

  route(api.createModule, postModule),

  route(api.getModule, (ctx, { id }) => getVisibleModule(ctx, id)),

  route(api.updateModule, changeModule),

  route(api.deleteModule, (ctx, { id }) => {
    removeModule(ctx, id);
    return ok;
  }),

  route(api.completeModule, (ctx, { id, studentId, completed = true }) => {
    setCompletion(ctx, id, actingStudent(ctx, studentId), completed);
    return getVisibleModule(ctx, id);
  }),

  route(api.listAssignees, (ctx, { id }) => whole(listModuleAssignees(ctx, getVisibleModule(ctx, id)))),
];

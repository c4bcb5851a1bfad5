import * as api from '@chalkline/domain/payroll/leave';
import { route, type Route } from '../../http/route';
import { approveLeave, cancelLeave, rejectLeave } from './decisions';
import { getVisibleLeave, listVisibleLeave } from './records';
import { editLeave, requestLeave } from './requests';

export const leaveRoutes: Route[] = [
  route(api.listLeaveRequests, listVisibleLeave),
  route(api.createLeaveRequest, requestLeave),
  route(api.getLeaveRequest, (ctx, { id }) => getVisibleLeave(ctx, id)),
  route(api.updateLeaveRequest, editLeave),
  route(api.approveLeaveRequest, approveLeave),
  route(api.rejectLeaveRequest, rejectLeave),
  route(api.cancelLeaveRequest, (ctx, { id }) => cancelLeave(ctx, id)),
];

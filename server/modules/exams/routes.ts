import * as examApi from '@chalkline/domain/exams/exams';
import * as markApi from '@chalkline/domain/exams/marks';
import { whole } from '../../http/paging';
import { ok, route } from '../../http/route';
import { listVisibleExams } from './listing';
import { saveDraftMarks } from './marks';
import { loadSheet, serializeMarkSheet } from './markSheet';
import { getExamDetail, getExamInScope, getMarkableExam, listSiblingIds } from './records';
import { changeExam, removeExam, scheduleClassExams, scheduleExam } from './scheduling';
import { openCorrectedSheet, publishResults, sendSheetBack, submitSheet } from './workflow';

export const examsRoutes = [
  route(examApi.listExams, listVisibleExams),

  route(examApi.createExam, (ctx, input) => getExamDetail(ctx, scheduleExam(ctx, input).id)),

  route(examApi.createClassExams, (ctx, input) => whole(scheduleClassExams(ctx, input))),

  route(examApi.getExam, (ctx, { id }) => getExamDetail(ctx, id)),

  route(examApi.updateExam, (ctx, { id, applyToSiblings, studentIds, version, ...sharedChanges }) => {
    changeExam(ctx, getExamInScope(ctx, id), { ...sharedChanges, studentIds, version });
    for (const siblingId of applyToSiblings ? listSiblingIds(ctx, id) : [])
      changeExam(ctx, getExamInScope(ctx, siblingId), sharedChanges);
    return getExamDetail(ctx, id);
  }),

  route(examApi.deleteExam, (ctx, { id }) => {
    removeExam(ctx, getExamInScope(ctx, id));
    return ok;
  }),

  route(markApi.getMarkSheet, (ctx, { id }) => serializeMarkSheet(loadSheet(ctx, getMarkableExam(ctx, id)))),

  route(markApi.saveMarks, (ctx, { id, marks, version }) =>
    serializeMarkSheet(saveDraftMarks(ctx, getMarkableExam(ctx, id), marks, version)),
  ),

  route(markApi.submitMarks, (ctx, { id, marks, version }) =>
    submitSheet(ctx, getMarkableExam(ctx, id), marks, version),
  ),

  route(examApi.sendExamBack, (ctx, { id, note }) => sendSheetBack(ctx, getExamInScope(ctx, id), note)),

  route(examApi.publishExam, (ctx, { id, version }) => publishResults(ctx, getExamInScope(ctx, id), version)),

  route(examApi.reviseExam, (ctx, { id, reason }) =>
    openCorrectedSheet(ctx, getExamInScope(ctx, id), reason),
  ),
];

import { listFlaggedStudents } from '@chalkline/domain/attention/attention';
import { route } from '../../http/route';
import { listStudentsNeedingAttention } from './students';

export const attentionRoutes = [route(listFlaggedStudents, listStudentsNeedingAttention)];

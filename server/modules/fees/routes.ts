import type { Route } from '../../http/route';
import { accountRoutes } from './accountRoutes';
import { concessionRoutes } from './concessionRoutes';
import { gatewayRoutes } from './gatewayRoutes';
import { headRoutes } from './headRoutes';
import { invoiceRoutes } from './invoiceRoutes';
import { paymentRoutes } from './paymentRoutes';
import { reportRoutes } from './reportRoutes';
import { waiverRoutes } from './waiverRoutes';

export const feesRoutes: Route[] = [
  accountRoutes,
  concessionRoutes,
  gatewayRoutes,
  headRoutes,
  invoiceRoutes,
  paymentRoutes,
  reportRoutes,
  waiverRoutes,
].flat();

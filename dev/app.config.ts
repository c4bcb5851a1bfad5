import 'tsx/cjs';
import { chalklineConfig } from '../app.config';

export default chalklineConfig('..');

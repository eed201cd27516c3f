import { showToast } from '@utils/toast';

import type { PushGateway } from './pushGateway';
import { scriptedPush } from './scriptedPush';

/** An open page shows news as a toast. A closed one is reached by e-mail. */
export const push: PushGateway = scriptedPush(null);

push.onReceive(({ title }) => showToast(title, 'info'));

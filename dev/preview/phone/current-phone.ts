import { bootPhone } from './boot-phone';
import { publishPhone } from './preview-phone';

// In its own module, so that Fast Refresh does not boot a second phone when the app changes.
export const phone = bootPhone();
publishPhone(phone);

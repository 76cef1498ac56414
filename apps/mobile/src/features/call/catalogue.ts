import { i18n } from '@/config/i18n';
import english from '@/config/locales/en/call.json';

// Added from here, so that these words travel with the call's code and stay out of the first page.
i18n.addResourceBundle('en', 'call', english);

import { i18n } from '@/config/i18n';
import call from '@/config/locales/en/call.json';
import captions from '@/config/locales/en/captions.json';
import chat from '@/config/locales/en/chat.json';
import controls from '@/config/locales/en/controls.json';
import files from '@/config/locales/en/files.json';
import note from '@/config/locales/en/note.json';
import records from '@/config/locales/en/records.json';
import terms from '@/config/locales/en/terms.json';

// Added from here, so that these words travel with the call's code and stay out of the first page.
for (const [name, english] of Object.entries({ call, captions, chat, controls, files, note, records, terms })) {
  i18n.addResourceBundle('en', name, english);
}

// On phones the view is bundled apart, for the web view.
export { Replica } from './replica';

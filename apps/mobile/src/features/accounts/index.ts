export { asHost, changeServer, signIn, signOut } from './session';

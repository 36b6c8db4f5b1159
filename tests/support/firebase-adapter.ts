import axios, { AxiosError } from "axios";
import { FirebaseStandIn } from "./firebase";

/** Puts a new stand-in where axios would open a connection. The rest of axios runs as in the app. */
export function connectFirebase() {
  const firebase = new FirebaseStandIn();
  axios.defaults.adapter = async (config) => {
    const address = axios.getUri(config);
    const answer = await firebase.answer(config.method.toUpperCase(), address, config.data);
    // Like a phone's own error, this one gives the address away.
    if (!answer) throw new AxiosError(`Failed to connect to ${address}`, AxiosError.ERR_NETWORK, config);
    return { status: answer.status, statusText: "", data: answer.body, headers: {}, config };
  };
  return firebase;
}

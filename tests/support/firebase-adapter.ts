import axios, { AxiosError } from "axios";
import { FirebaseStandIn } from "./firebase";

/** Puts a stand-in where axios would open a connection. The rest of axios runs as in the app. */
export function connectFirebase(firebase = new FirebaseStandIn()) {
  axios.defaults.adapter = async (config) => {
    const address = axios.getUri(config);
    const headers = Object.fromEntries(
      Object.entries(config.headers.toJSON()).map(([name, value]) => [name.toLowerCase(), value]),
    );
    const answer = await firebase.answer(config.method.toUpperCase(), address, config.data, headers);
    // Like a phone's own error, this one gives the address away.
    if (!answer) throw new AxiosError(`Failed to connect to ${address}`, AxiosError.ERR_NETWORK, config);
    return { status: answer.status, statusText: "", data: answer.body, headers: answer.headers, config };
  };
  return firebase;
}

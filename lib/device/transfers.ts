import { requireOptionalNativeModule } from "expo";

interface TransfersModule {
  /** Keeps the app running and on the network, for as long as the system allows or until `end`. */
  begin(): Promise<void>;
  end(): Promise<void>;
  clearHttpCache(): Promise<void>;
}

/** modules/transfers, which a browser does not have. */
export const transfers = requireOptionalNativeModule<TransfersModule>("Transfers");

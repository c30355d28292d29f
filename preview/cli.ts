import { startPreview } from "./server";

void startPreview({
  root: "dist/web",
  port: Number(process.env.PORT ?? 8080),
  castAddress: "127.0.0.1",
}).then(({ url }) => console.log(url));

import { KitRoot } from "../kit";

export function App() {
  return <KitRoot>{null}</KitRoot>;
}

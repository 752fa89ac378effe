import { KitRoot } from "../kit";
import { Launch } from "./Launch";

export function App() {
  return (
    <KitRoot>
      <Launch />
    </KitRoot>
  );
}

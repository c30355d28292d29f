export { FormulaScreen as default } from "@/components/formula/FormulaScreen";

export { PaywallScreen as default } from "@/premium/components/PaywallScreen";

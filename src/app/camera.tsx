export { CameraScreen as default } from "@/src/lib/recognition/camera/camera-screen";
